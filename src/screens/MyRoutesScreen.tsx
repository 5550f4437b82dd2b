import { Screen } from '../components/common';

export function MyRoutesScreen() {
  return <Screen />;
}
