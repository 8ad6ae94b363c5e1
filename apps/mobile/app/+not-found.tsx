import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useHomeRoute } from '../src/navigation/use-home-route';

export default function NotFoundRoute(): ReactElement {
  return <Redirect href={useHomeRoute()} />;
}
