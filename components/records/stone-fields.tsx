import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { andThen, type Outcome } from '@/lib/model/outcome';
import type { OwnStone } from '@/lib/model/work';
import { nameKey, readThickness, stoneOf, writeStone, type Stone } from '@/lib/parts/stone';
import { offeredStones } from '@/lib/quote/offered';
import { readText } from '@/lib/units/text';

import { useAppSelector } from './store-hooks';
import { useQuestions } from '../sheets/questions';
import { Choices } from '../ui/choices';
import { SavingBox, type SavingBoxHandle } from '../ui/saving-box';
import { Suggestions } from '../ui/suggestions';

const USUAL_THICKNESSES = [12, 20, 30, 40].map((value) => ({ value, label: `${value} mm` }));

type Props = {
  own: OwnStone | undefined;
  /** What an empty field stands for. Without it, a thickness is required. */
  inherited?: Stone;
  save: (change: OwnStone) => Outcome<unknown>;
};

/** The material and thickness of a project, a piece or a splash, with the stones of the price list on offer. */
export function StoneFields({ own, inherited, save }: Props): ReactNode {
  const { report } = useQuestions();
  const stones = offeredStones(useAppSelector((state) => state.prices));
  const materialBox = useRef<SavingBoxHandle>(null);
  const thicknessBox = useRef<SavingBoxHandle>(null);
  const names = stones.map(({ material, thicknessMm }) =>
    thicknessMm ? writeStone({ material, thicknessMm }) : material,
  );
  const present = stoneOf(own, inherited ?? { thicknessMm: 0 });
  const others = names.filter((name) => nameKey(name) !== nameKey(writeStone(present)));

  const choose = ({ material, thicknessMm }: OwnStone): void => {
    if (material) materialBox.current?.reset();
    if (thicknessMm) thicknessBox.current?.reset();
    report(save({ ...(material && { material }), ...(thicknessMm && { thicknessMm }) }));
  };
  return (
    <>
      <View style={styles.field}>
        <SavingBox
          ref={materialBox}
          label="Material"
          placeholder={inherited?.material}
          autoCapitalize="words"
          autoCorrect={false}
          value={own?.material ?? ''}
          save={(typed) => andThen(readText(typed), (text) => save({ material: text || undefined }))}
        />
        <Suggestions
          names={others}
          typed={own?.material ?? ''}
          onChoose={(name) => choose(stones[names.indexOf(name)])}
        />
      </View>
      <View style={styles.field}>
        <SavingBox
          ref={thicknessBox}
          label="Thickness (mm)"
          placeholder={inherited && String(inherited.thicknessMm)}
          inputMode="decimal"
          selectTextOnFocus
          value={String(own?.thicknessMm ?? '')}
          save={(typed) =>
            inherited && !typed.trim()
              ? save({ thicknessMm: undefined })
              : andThen(readThickness(typed), (thicknessMm) => save({ thicknessMm }))
          }
        />
        <Choices
          label="Usual thicknesses"
          choices={USUAL_THICKNESSES}
          value={present.thicknessMm}
          onChoose={(thicknessMm) => choose({ thicknessMm })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
