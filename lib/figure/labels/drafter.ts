export type { Labelled } from './labeller';
