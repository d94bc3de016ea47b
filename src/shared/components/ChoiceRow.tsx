import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

type Props = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  role?: keyof typeof MARK_ICONS;
  isChecked: boolean;
  onPress: () => void;
};

/** A list row that is a radio button or a checkbox. */
export function ChoiceRow({
  role = 'radio',
  isChecked,
  onPress,
  ...rowProps
}: Props): ReactElement {
  const mark = isChecked ? (
    <Icon name={MARK_ICONS[role].checked} size={26} color="success" />
  ) : (
    <Icon name={MARK_ICONS[role].unchecked} size={26} color="textSecondary" />
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()}>
      <ListRow {...rowProps} trailing={mark} />
    </Touchable>
  );
}
