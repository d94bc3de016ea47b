import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

type Props = Omit<ListRowProps, 'trailing' | 'value'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
