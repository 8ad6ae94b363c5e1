export { ShoppingListScreen as default } from '../../src/features/shopping/shopping-list-screen';
