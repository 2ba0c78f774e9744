import type { SendingDevices } from '@/lib/data/sending/devices';

/** A mailto: link drops its attachments, so a browser downloads the package instead. */
export const composeMail: SendingDevices['composeMail'] = async () => 'no-mail-app';
