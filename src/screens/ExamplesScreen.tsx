import { Screen } from '../components/common';

export function ExamplesScreen() {
  return <Screen />;
}
