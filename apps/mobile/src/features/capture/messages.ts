import { defineMessages } from '../../i18n';

export const messages = defineMessages('capture', {
  en: {
    'denied.camera': 'Camera access is off',
    'denied.microphone': 'Microphone access is off',
    'denied.photos': 'Photo access is off',
    'purpose.camera':
      'The app needs the camera to photograph prints, letters and other papers. You can still choose images you already have.',
    'purpose.microphone':
      'The app needs the microphone to record your voice. It only listens while you record.',
    'purpose.photos': 'The app needs access to add the photos you choose. It sees no others.',
    browserSteps:
      'In your browser, tap the icon beside the web address, open the site settings and choose Allow. Then try again.',
    howToAllow: 'How to allow it in settings',
    openSettings: 'Open settings',
    'unavailable.camera':
      "We can't reach a camera. Check that one is connected and that no other app is using it.",
    'unavailable.microphone':
      "We can't reach a microphone. Check that one is connected and that no other app is using it.",
    'unavailable.photos': "We can't reach your photos right now.",
    camera: 'Camera',
    cameraPreview: 'What the camera sees',
    cameraHint: 'Lay it flat, in good light, and fill the frame.',
    capture: 'Take picture',
    captureCount_one: '{{count}} picture taken',
    captureCount_other: '{{count}} pictures taken',
    preparing: 'Getting things ready: {{finishedCount}} of {{totalCount}}',
    'failure.empty': "“{{name}}” wasn't added: the file is empty.",
    'failure.corrupt': "“{{name}}” wasn't added: the file is damaged or incomplete.",
    'failure.unsupported': "“{{name}}” wasn't added: that kind of file can't be used here.",
    'failure.tooLarge': "“{{name}}” wasn't added: the file is too large.",
    'failure.multiplePages':
      "“{{name}}” wasn't added: it holds several pages. Save it as a PDF, or as one image per page.",
    'failure.encrypted': "“{{name}}” wasn't added: it is locked with a password.",
    'failure.storageFull': "“{{name}}” wasn't added: this device is out of space.",
    'failure.unreadable': "“{{name}}” wasn't added: we couldn't read it. Please try again.",
  },
  es: {
    'denied.camera': 'El acceso a la cámara está desactivado',
    'denied.microphone': 'El acceso al micrófono está desactivado',
    'denied.photos': 'El acceso a las fotos está desactivado',
    'purpose.camera':
      'La aplicación necesita la cámara para fotografiar copias, cartas y otros papeles. Aun así puedes elegir imágenes que ya tengas.',
    'purpose.microphone':
      'La aplicación necesita el micrófono para grabar tu voz. Solo escucha mientras grabas.',
    'purpose.photos':
      'La aplicación necesita acceso para añadir las fotos que elijas. No ve ninguna otra.',
    browserSteps:
      'En tu navegador, toca el icono junto a la dirección web, abre los ajustes del sitio y elige Permitir. Después inténtalo de nuevo.',
    howToAllow: 'Cómo permitirlo en los ajustes',
    openSettings: 'Abrir ajustes',
    'unavailable.camera':
      'No encontramos una cámara. Revisa que haya una conectada y que ninguna otra aplicación la esté usando.',
    'unavailable.microphone':
      'No encontramos un micrófono. Revisa que haya uno conectado y que ninguna otra aplicación lo esté usando.',
    'unavailable.photos': 'No podemos acceder a tus fotos ahora.',
    camera: 'Cámara',
    cameraPreview: 'Lo que ve la cámara',
    cameraHint: 'Ponlo plano, con buena luz, y llena el encuadre.',
    capture: 'Tomar foto',
    captureCount_one: '{{count}} foto tomada',
    captureCount_other: '{{count}} fotos tomadas',
    preparing: 'Preparando: {{finishedCount}} de {{totalCount}}',
    'failure.empty': 'No se añadió «{{name}}»: el archivo está vacío.',
    'failure.corrupt': 'No se añadió «{{name}}»: el archivo está dañado o incompleto.',
    'failure.unsupported': 'No se añadió «{{name}}»: ese tipo de archivo no sirve aquí.',
    'failure.tooLarge': 'No se añadió «{{name}}»: el archivo es demasiado grande.',
    'failure.multiplePages':
      'No se añadió «{{name}}»: tiene varias páginas. Guárdalo como PDF o como una imagen por página.',
    'failure.encrypted': 'No se añadió «{{name}}»: está protegido con contraseña.',
    'failure.storageFull': 'No se añadió «{{name}}»: no queda espacio en este dispositivo.',
    'failure.unreadable': 'No se añadió «{{name}}»: no pudimos leerlo. Inténtalo de nuevo.',
  },
});
