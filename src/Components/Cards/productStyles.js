/** The icon and tone of each booking type. */
export const PRODUCT_STYLES = {
  ferry: {icon: 'ferry', tone: 'primary'},
  flight: {icon: 'airplane', tone: 'warning'},
  tour: {icon: 'island', tone: 'success'},
  shuttle: {icon: 'van-passenger', tone: 'danger'},
};
