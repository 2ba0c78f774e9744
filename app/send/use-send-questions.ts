import { useQuestions } from '@/components/sheets/questions';
import type { SendQuestions } from '@/lib/data/sending/send-package';
import { writeBytes } from '@/lib/documents/file-names';
import { writeMoney } from '@/lib/units/money-display';

export function useSendQuestions(): SendQuestions {
  const { ask } = useQuestions();
  const yesOrNo = async (title: string, message: string, yes: string, no = 'Cancel'): Promise<boolean> => {
    const answers = [
      { label: yes, value: true, look: 'filled' as const },
      { label: no, value: false },
    ];
    return (await ask({ title, message, answers })) ?? false;
  };
  return {
    sendQuote: ({ total, currency, unpriced }, unsaved) => {
      const names = unpriced.map(({ description }) => description).join(', ');
      const message = `Its total is ${writeMoney(total, currency)}.${names && ` It has no price for: ${names}.`}`;
      return unsaved
        ? yesOrNo('Save the quote and send it?', message, 'Save and send')
        : yesOrNo('Send a quote with unpriced lines?', message, 'Send anyway');
    },
    sendLayout: (troubles) => yesOrNo('Send a layout that cannot be cut?', troubles, 'Send anyway'),
    sendHeavy: (bytes) =>
      yesOrNo(
        `Send ${writeBytes(bytes)} by e-mail?`,
        'Some mail servers refuse a message this large.',
        'Send anyway',
      ),
    wasSent: (address, route) => {
      const handed =
        route === 'mail' ? 'The message is in your mail app.' : 'The package has been shared or downloaded.';
      const message = `${handed}${address && ` It should go to ${address}.`} The project is marked sent only if you say so.`;
      return yesOrNo('Did you send it?', message, 'Yes, sent', 'Not sent');
    },
  };
}
