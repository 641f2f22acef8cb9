const DOTS = '••••';

export const maskEmail = (email: string): string => `${[...email][0]}${DOTS}@${DOTS}`;
export const maskPhone = (phone: string): string => `${DOTS} ${phone.slice(-2)}`;
