/** What members call the service, unless its operator has named it. */
export const DEFAULT_SERVICE_NAME = 'Clothing Rental';
