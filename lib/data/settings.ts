import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';

import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { FRESH_SETTINGS, type Settings, type ShopRules } from '@/lib/model/settings';
import { readCount } from '@/lib/units/count';
import { ANY_DISTANCE, readLength } from '@/lib/units/length';
import { unaccented } from '@/lib/units/letters';
import { readPrice, readTaxRate, unlessNone } from '@/lib/units/money';
import { readEmail, readText } from '@/lib/units/text';

const MOST_VALID_DAYS = 365;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FRESH_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
    settingsReplaced: (_, { payload }: PayloadAction<Settings>) => payload,
  },
});

export const { settingsChanged, settingsReplaced } = settingsSlice.actions;

/** It stands in file names too. The hyphen after it is added in any case. */
function readPrefix(typed: string): Outcome<string | undefined> {
  const prefix = unaccented(typed).trim().replace(/\s*-$/, '').toUpperCase();
  return /^[A-Z\d]{0,6}$/.test(prefix)
    ? accept(prefix || undefined)
    : refuse('Use up to 6 letters from A to Z, or digits.');
}

/** The rule of each setting that is typed on the Settings tab. */
const READERS = {
  companyName: readText,
  companyAddress: readText,
  companyPhone: readText,
  taxNumber: readText,
  terms: readText,
  productionEmail: readEmail,
  quotePrefix: readPrefix,
  defaultTaxRate: readTaxRate,
  minimumCharge: (typed: string) => unlessNone(typed, readPrice(typed)),
  quoteValidDays: (typed: string) => readCount(typed.replace(/\s*days?\s*$/i, ''), 1, MOST_VALID_DAYS),
} satisfies { [Field in keyof Settings]?: (typed: string) => Outcome<Settings[Field]> };

export type TypedSetting = keyof typeof READERS;

export const typeSetting =
  (field: TypedSetting, typed: string) =>
  (dispatch: Dispatch): Outcome<unknown> => {
    const read = READERS[field](typed);
    if (read.ok) dispatch(settingsChanged({ [field]: read.value }));
    return read;
  };

const MOST_KG = 10_000;

export const typeShopRule =
  (rule: keyof ShopRules, typed: string) =>
  (dispatch: Dispatch, getState: () => { settings: Settings }): Outcome<number> => {
    const read =
      rule === 'heavyKg'
        ? readCount(typed.replace(/\s*kg\s*$/i, ''), 0, MOST_KG)
        : readLength(typed, ANY_DISTANCE);
    if (read.ok)
      dispatch(settingsChanged({ shopRules: { ...getState().settings.shopRules, [rule]: read.value } }));
    return read;
  };
