import Icon from './Icon';

/** The box of a row that has the checkbox role. */
export default function CheckMark({ isChecked }) {
  return isChecked ? (
    <Icon name="checkbox" size={26} color="primary" />
  ) : (
    <Icon name="square-outline" size={26} color="textMuted" />
  );
}
