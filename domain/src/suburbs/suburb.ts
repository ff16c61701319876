import type { State } from '../values/states';
import type { Point } from './distance';

export interface Suburb extends Point {
  name: string;
  state: State;
  postcode: string;
  /** Rough, and 0 where unknown. Good for ranking, not for showing. */
  population: number;
}

export interface DataCredit {
  name: string;
  notice: string;
  url: string;
}

/** The bundled file: one newline-separated column per field, most populous suburb first. */
export type SuburbColumns = Record<keyof Suburb, string>;
