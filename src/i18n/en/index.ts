export { article } from './article';
export { common } from './common';
export { feed } from './feed';
export { saving } from './saving';
export { watchlist } from './watchlist';
