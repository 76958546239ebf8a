import { hasFeature, isManager } from '@roadtill/core';
import { ListedGroupEditorScreen } from './ListedGroupEditorScreen.js';
import { ListedGroupsScreen } from './ListedGroupsScreen.js';
import { ProductEditorScreen } from './ProductEditorScreen.js';
import { ProductsScreen } from './ProductsScreen.js';
import { PromotionEditorScreen } from './PromotionEditorScreen.js';
import { PromotionsScreen } from './PromotionsScreen.js';

const canManage = ({ user }) => isManager(user);
const canSeePromotions = ({ user, company }) => isManager(user) || hasFeature(company, user, 'foc');

export const productScreens = [
  { name: 'Products', component: ProductsScreen, title: 'Products', path: 'products' },
  {
    name: 'ProductEditor',
    component: ProductEditorScreen,
    title: 'Edit product',
    path: 'products/edit',
    isAllowed: canManage,
  },
  {
    name: 'ListedGroups',
    component: ListedGroupsScreen,
    title: 'Listed groups',
    path: 'listed-groups',
    isAllowed: canManage,
  },
  {
    name: 'ListedGroupEditor',
    component: ListedGroupEditorScreen,
    title: 'Edit group',
    path: 'listed-groups/edit',
    isAllowed: canManage,
  },
  {
    name: 'Promotions',
    component: PromotionsScreen,
    title: 'Promotions',
    path: 'promotions',
    isAllowed: canSeePromotions,
  },
  {
    name: 'PromotionEditor',
    component: PromotionEditorScreen,
    title: 'Edit promotion',
    path: 'promotions/edit',
    isAllowed: canManage,
  },
];
