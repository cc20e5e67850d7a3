import { CheckMark } from './CheckMark';
import { Row, type RowProps } from './Row';

export function RadioRow({ isChecked, ...rowProps }: RowProps & { isChecked: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={isChecked}
      titleVariant="bodyStrong"
      trailing={<CheckMark isChecked={isChecked} size={24} />}
      {...rowProps}
    />
  );
}
