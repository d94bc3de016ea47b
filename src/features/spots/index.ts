export { CoordinatesSheet } from './components/CoordinatesSheet';
export { GpsButton } from './components/GpsButton';
export { LocationNotice } from './components/LocationNotice';
export { PositionFields } from './components/PositionFields';
export { SavedSpotList } from './components/SavedSpotList';
export { positionFieldsSchema, toPositionValues } from './schemas/positionFields.schema';
