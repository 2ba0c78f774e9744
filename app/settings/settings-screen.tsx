import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackupEntries, QuotePrefixBox } from '@/app/backup/backup-entries';
import { SettingBox } from '@/components/records/setting-box';
import { useAppSelector } from '@/components/records/store-hooks';
import { Entry, EntryGroup } from '@/components/ui/entry';
import { Chevron, Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Pair } from '@/components/ui/pair';
import { EMAIL_INPUT } from '@/components/ui/text-box';
import { Words } from '@/components/ui/words';
import { space } from '@/constants/theme';

import { LogoField } from './logo-field';

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Words as="title" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Words>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const meter = useAppSelector(({ settings }) =>
    settings.laserDeviceId ? (settings.laserDeviceName ?? 'Paired') : 'None paired',
  );
  return (
    <Page home title="Settings">
      <EntryGroup>
        <BackupEntries />
        <Entry
          title="Laser device"
          detail={meter}
          lead={<Icon name="bluetooth" />}
          trail={<Chevron />}
          onPress={() => navigation.navigate('Laser')}
        />
        <Entry
          title="Shop rules"
          detail="Narrow stone, radii, slab size and weight"
          lead={<Icon name="tool" />}
          trail={<Chevron />}
          onPress={() => navigation.navigate('ShopRules')}
        />
        <Entry
          title="Units"
          lead={<Icon name="maximize-2" />}
          trail={
            <Words as="item" tone="textSoft">
              mm
            </Words>
          }
        />
      </EntryGroup>
      <SettingBox
        field="productionEmail"
        label="Production e-mail"
        draftKey="productionEmail"
        {...EMAIL_INPUT}
      />
      <Heading>Company</Heading>
      <SettingBox field="companyName" label="Company name" autoCapitalize="words" autoCorrect={false} />
      <SettingBox multiline field="companyAddress" label="Company address" autoCapitalize="words" />
      <SettingBox field="companyPhone" label="Company phone" inputMode="tel" />
      <SettingBox field="taxNumber" label="Tax number" autoCapitalize="characters" autoCorrect={false} />
      <LogoField />
      <Heading>Quotes</Heading>
      <Pair>
        <SettingBox field="defaultTaxRate" label="Default tax (%)" inputMode="decimal" selectTextOnFocus />
        <SettingBox field="quoteValidDays" label="Valid for (days)" inputMode="numeric" selectTextOnFocus />
      </Pair>
      <QuotePrefixBox />
      <SettingBox multiline field="terms" label="Terms" />
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
});
