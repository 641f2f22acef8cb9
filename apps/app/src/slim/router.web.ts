// Stands in for expo-router in the slim build, whose pages never navigate.

export const [, , token = ''] = location.pathname.split('/');
const params = { ...Object.fromEntries(new URLSearchParams(location.search)), token };

export const useLocalSearchParams = () => params;
