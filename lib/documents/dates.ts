import { format } from 'date-fns/format';

/** The month is in letters, so that no reader takes it for the day. */
export const writeDay = (time: string | Date): string => format(time, 'd MMM yyyy');
export const writeMoment = (time: string | Date): string => format(time, 'd MMM yyyy, HH:mm');
