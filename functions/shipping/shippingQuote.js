export { parcelSchema as schema } from '../rules/parcel.js';
export { ratesFor as run } from './rates.js';
