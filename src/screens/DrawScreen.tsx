import { Screen } from '../components/common';

export function DrawScreen() {
  return <Screen />;
}
