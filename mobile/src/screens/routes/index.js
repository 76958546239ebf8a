import { hasFeature, isManager } from '@roadtill/core';
import { RoutePlannerScreen } from './RoutePlannerScreen.js';
import { RouteScreen } from './RouteScreen.js';
import { RoutesScreen } from './RoutesScreen.js';
import { VisitsScreen } from './VisitsScreen.js';

const hasRoutes = ({ user, company }) => hasFeature(company, user, 'routes');
const canPlanRoutes = (session) => hasRoutes(session) && isManager(session.user);

export const routeScreens = [
  { name: 'Route', component: RouteScreen, title: 'Route', path: 'routes/day', isAllowed: hasRoutes },
  { name: 'Routes', component: RoutesScreen, title: 'Routes', path: 'routes', isAllowed: canPlanRoutes },
  {
    name: 'RoutePlanner',
    component: RoutePlannerScreen,
    title: 'Plan route',
    path: 'routes/plan',
    isAllowed: canPlanRoutes,
  },
  { name: 'Visits', component: VisitsScreen, title: 'Visits', path: 'visits', isAllowed: canPlanRoutes },
];
