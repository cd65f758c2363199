export const TEST_LOGIN = {
  email: 'driver@zoneahead.example',
  password: 'clear-road-ahead',
};
