import type { ReactElement } from 'react';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from '@/shared/components/ListRow';
import { useGearStore } from '@/stores/context';

const PROMPTS = {
  panels: {
    noun: 'a panel',
    icon: 'grid-outline',
    tone: 'solid',
    subtitle: 'See what you make today',
  },
  batteries: {
    noun: 'a battery',
    icon: 'battery-half-outline',
    tone: 'success',
    subtitle: 'See whether it lasts the night',
  },
  loads: {
    noun: 'camp gear',
    icon: 'snow-outline',
    tone: 'info',
    subtitle: 'Nothing counts as using power yet',
  },
} as const;

/** Leads to adding gear, or to the Gear tab when the user has some that is switched off. */
export function MissingGearRow({ collection }: { collection: keyof typeof PROMPTS }): ReactElement {
  const navigation = useStackNavigation();
  const hasItems = useGearStore((state) => state.gear[collection].length > 0);
  const { noun, ...rowProps } = PROMPTS[collection];
  return hasItems ? (
    <ListRow
      {...rowProps}
      title={`Switch on ${noun}`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Gear' })}
    />
  ) : (
    <ListRow
      {...rowProps}
      title={`Add ${noun}`}
      onPress={() => navigation.navigate('GearForm', { collection })}
    />
  );
}
