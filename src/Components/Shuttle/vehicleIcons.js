/** The icon of each vehicle, smallest first. */
export const VEHICLE_ICONS = {
  motorbike: 'motorbike',
  car: 'car-side',
  minibus: 'van-passenger',
};
