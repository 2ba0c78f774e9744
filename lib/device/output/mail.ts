import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailMessage, MailResult } from '@/lib/data/sending/devices';

export async function composeMail({ to, subject, body, attachments }: MailMessage): Promise<MailResult> {
  if (!(await isAvailableAsync())) return 'no-mail-app';
  const { status } = await composeAsync({ recipients: [to], subject, body, attachments });
  // Android says "sent" whatever happened, cancelling included.
  if (Platform.OS !== 'ios') return 'unknown';
  return status === MailComposerStatus.SENT ? 'sent' : 'not-sent';
}
