import { Screen } from '../components/common';

export function RouteDetailScreen() {
  return <Screen />;
}
