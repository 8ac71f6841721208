// One module, so that the code that these screens share is loaded with them and not at start-up.
export { MapScreen } from '../features/map/map-screen';
export { TourScreen } from '../features/tours/tour-screen';
