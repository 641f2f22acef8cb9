// Stands in for the app's module of this name, so all the screens of one process follow one address.
let address = '';

export const getServerAddress = () => address;

export function setServerAddress(origin: string) {
  address = origin;
}
