import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    camera: 'Camera',
    hold: 'Hold the code up to the camera.',
    denied: 'The camera is not allowed. Staff can allow it in the device’s settings. You can type instead.',
    unavailable: 'The camera is not available. Please type instead.',
  },
  es: {
    camera: 'Cámara',
    hold: 'Muestre el código a la cámara.',
    denied:
      'La cámara no está permitida. El personal puede activarla en los ajustes. También puede escribir.',
    unavailable: 'La cámara no está disponible. Use el teclado.',
  },
  fr: {
    camera: 'Caméra',
    hold: 'Présentez le code à la caméra.',
    denied:
      'La caméra n’est pas autorisée. Le personnel peut l’activer dans les réglages. Vous pouvez utiliser le clavier.',
    unavailable: 'La caméra est indisponible. Veuillez utiliser le clavier.',
  },
  de: {
    camera: 'Kamera',
    hold: 'Halten Sie den Code vor die Kamera.',
    denied:
      'Die Kamera ist nicht freigegeben. Das Personal kann sie in den Einstellungen erlauben. Sie können stattdessen tippen.',
    unavailable: 'Die Kamera ist nicht verfügbar. Bitte tippen Sie stattdessen.',
  },
  zh: {
    camera: '摄像头',
    hold: '请将二维码对准摄像头。',
    denied: '摄像头未获授权。工作人员可在设备设置中开启。您也可以手动输入。',
    unavailable: '摄像头不可用，请手动输入。',
  },
  ar: {
    camera: 'الكاميرا',
    hold: 'ضع الرمز أمام الكاميرا.',
    denied: 'الكاميرا غير مسموح بها. يمكن للموظفين تفعيلها من إعدادات الجهاز. يمكنك الكتابة بدلًا من ذلك.',
    unavailable: 'الكاميرا غير متاحة. يُرجى الكتابة بدلًا من ذلك.',
  },
});
