import { Screen } from '../components/common';

export function ShapePickerScreen() {
  return <Screen />;
}
