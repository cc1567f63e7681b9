// The product's name, as the app shows it.
export const PRODUCT_NAME = 'Dealer Car Buying';
