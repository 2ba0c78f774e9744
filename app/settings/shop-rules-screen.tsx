import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { Page } from '@/components/ui/page';
import { SavingBox } from '@/components/ui/saving-box';
import { Words } from '@/components/ui/words';
import { typeShopRule } from '@/lib/data/settings';
import type { ShopRules } from '@/lib/model/settings';

const LABELS: Record<keyof ShopRules, string> = {
  besideCutoutMm: 'Least stone beside a sink or hob (mm)',
  narrowMm: 'Least stone anywhere else (mm)',
  insideRadiusMm: 'Least inside radius (mm)',
  seamToCutoutMm: 'Seam clear of a sink or hob by (mm)',
  slabLengthMm: 'Usable slab length (mm)',
  slabWidthMm: 'Usable slab width (mm)',
  heavyKg: 'Heaviest part (kg)',
  smallMm: 'Smallest kitchen piece (mm)',
};

export function ShopRulesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const rules = useAppSelector((state) => state.settings.shopRules);
  return (
    <Page title="Shop rules">
      <Words tone="textSoft">
        A part that breaks one of these is put to you before its DXF leaves. 0 turns a rule off. A stone
        priced by the slab has its own slab size.
      </Words>
      {(Object.keys(LABELS) as (keyof ShopRules)[]).map((rule) => (
        <SavingBox
          key={rule}
          label={LABELS[rule]}
          inputMode="decimal"
          selectTextOnFocus
          value={String(rules[rule])}
          save={(typed) => dispatch(typeShopRule(rule, typed))}
        />
      ))}
    </Page>
  );
}
