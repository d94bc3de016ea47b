import { useState, type ReactElement } from 'react';
import { useFormatter } from '@/lib/format/useFormatter';
import { SAVE_FAILURE_MESSAGE } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';

const STATUS_HINTS = { unchanged: 'Saves as you type.', saved: 'Saved.', failed: undefined };

type Props = {
  label: string;
  initialText: string;
  /** In code points. Longer text stays in the field, with a message. */
  maxLength?: number;
  minHeight?: number;
  saveText: (text: string) => Promise<void>;
};

export function AutosaveField({
  label,
  initialText,
  maxLength = Infinity,
  minHeight = 120,
  saveText,
}: Props): ReactElement {
  const { formatNumber } = useFormatter();
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<keyof typeof STATUS_HINTS>('unchanged');
  const lengthError =
    [...text].length > maxLength
      ? `Only the first ${formatNumber(maxLength)} characters are saved.`
      : undefined;

  function changeText(nextText: string): void {
    setText(nextText);
    saveText([...nextText].slice(0, maxLength).join('')).then(
      () => setStatus('saved'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <TextField
        multiline
        minHeight={minHeight}
        label={label}
        value={text}
        hint={STATUS_HINTS[status]}
        error={status === 'failed' ? SAVE_FAILURE_MESSAGE : lengthError}
        onChangeText={changeText}
      />
      {status === 'failed' && (
        <Button variant="secondary" label="Try again" onPress={() => changeText(text)} />
      )}
    </>
  );
}
