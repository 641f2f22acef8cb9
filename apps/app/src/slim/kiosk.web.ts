// The app runs once this script has ended. React Native for Web catches some errors as it loads, and to give
// each its stack Chromium may parse every function on it again, which for the script itself is all of the code.
void import('./kiosk-app.web').then(({ start }) => start());
