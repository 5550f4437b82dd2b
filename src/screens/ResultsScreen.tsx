import { Screen } from '../components/common';

export function ResultsScreen() {
  return <Screen />;
}
