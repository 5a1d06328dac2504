import { ApiError, NetworkError, StorageFullError } from '@storytelling/client';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type ProblemCode } from '@storytelling/domain';
import { useCallback } from 'react';
import { defineMessages } from './define-messages';
import { useMessages } from './locale';

export const errorMessages = defineMessages('errors', {
  en: {
    offline: "We can't connect right now. Check your internet connection and try again.",
    deviceFull: 'This device is out of space. Free some up, then try again.',
    serverFull: 'Our storage is full for now. Please try again later.',
    storyFull: 'This story has no room for more files. Delete some to make room.',
    signedOut: 'Please sign in again to continue.',
    invalidCode: "That code isn't right, or it has expired. Check it, or ask for a new one.",
    subscriptionRequired: 'Your free trial has ended. Subscribe to add or edit.',
    forbidden: "You don't have permission",
    storyNotFound: 'Story not found',
    removed: 'This item was removed',
    conflict: 'Something changed in the meantime. Please look again, then retry.',
    emailInUse: 'Another account already uses that e-mail address.',
    purchaseInUse: 'That purchase belongs to another account.',
    inviteInvalid: 'This invite is no longer valid',
    linkInvalid: 'This link is no longer valid',
    unsubscribed: 'That address has unsubscribed from these e-mails. You can share a link instead.',
    tooLarge: 'That is too large to send.',
    unsupportedFile: "We can't open that kind of file.",
    invalid: "That wasn't accepted. Check what you entered and try again.",
    limitExceeded: "You've reached the limit for this. Remove some, then try again.",
    tooManyStories:
      'You have as many stories as one account can hold. Pass one to a relative or delete one, then try again.',
    rateLimited: 'That was too many tries. Please wait a while, then try again.',
    retryInMinutes_one: 'That was too many tries. Please try again in a minute.',
    retryInMinutes_other: 'That was too many tries. Please try again in {{count}} minutes.',
    retryInHours: "You've reached the limit for one day. Please try again in {{hourCount}} hours.",
    unexpected: 'Something went wrong. Please try again.',
  },
  es: {
    offline: 'No podemos conectar ahora. Revisa tu conexión a internet e inténtalo de nuevo.',
    deviceFull: 'No queda espacio en este dispositivo. Libera un poco e inténtalo de nuevo.',
    serverFull: 'Nuestro almacenamiento está lleno por ahora. Inténtalo más tarde.',
    storyFull: 'En esta historia no caben más archivos. Elimina algunos para hacer espacio.',
    signedOut: 'Vuelve a iniciar sesión para continuar.',
    invalidCode: 'Ese código no es correcto o ya venció. Revísalo o pide uno nuevo.',
    subscriptionRequired: 'Tu prueba gratuita terminó. Suscríbete para añadir o editar.',
    forbidden: 'No tienes permiso',
    storyNotFound: 'No se encontró la historia',
    removed: 'Este elemento se eliminó',
    conflict: 'Algo cambió mientras tanto. Revísalo e inténtalo de nuevo.',
    emailInUse: 'Otra cuenta ya usa ese correo electrónico.',
    purchaseInUse: 'Esa compra pertenece a otra cuenta.',
    inviteInvalid: 'Esta invitación ya no es válida',
    linkInvalid: 'Este enlace ya no es válido',
    unsubscribed: 'Ese correo se dio de baja de estos mensajes. Puedes compartirle un enlace.',
    tooLarge: 'Es demasiado grande para enviarlo.',
    unsupportedFile: 'No podemos abrir ese tipo de archivo.',
    invalid: 'No se aceptó. Revisa lo que escribiste e inténtalo de nuevo.',
    limitExceeded: 'Llegaste al límite. Quita algunos e inténtalo de nuevo.',
    tooManyStories:
      'Ya tienes todas las historias que caben en una cuenta. Pásale una a un familiar o elimina una e inténtalo de nuevo.',
    rateLimited: 'Fueron demasiados intentos. Espera un rato e inténtalo de nuevo.',
    retryInMinutes_one: 'Fueron demasiados intentos. Inténtalo de nuevo en un minuto.',
    retryInMinutes_other: 'Fueron demasiados intentos. Inténtalo de nuevo en {{count}} minutos.',
    retryInHours: 'Llegaste al límite de un día. Inténtalo de nuevo en {{hourCount}} horas.',
    unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  },
});

type ErrorMessageKey = Exclude<keyof typeof errorMessages.en, `retryIn${string}`>;

const MESSAGE_KEY_BY_CODE: Partial<Record<ProblemCode, ErrorMessageKey>> = {
  malformed_request: 'invalid',
  unauthenticated: 'signedOut',
  invalid_code: 'invalidCode',
  invalid_email_code: 'invalidCode',
  entitlement_required: 'subscriptionRequired',
  forbidden: 'forbidden',
  not_found: 'removed',
  story_not_found: 'storyNotFound',
  conflict: 'conflict',
  email_in_use: 'emailInUse',
  purchase_in_use: 'purchaseInUse',
  item_removed: 'removed',
  invite_invalid: 'inviteInvalid',
  link_invalid: 'linkInvalid',
  recipient_unsubscribed: 'unsubscribed',
  request_too_large: 'tooLarge',
  storage_limit_exceeded: 'storyFull',
  unsupported_media_type: 'unsupportedFile',
  invalid: 'invalid',
  limit_exceeded: 'limitExceeded',
  story_limit_exceeded: 'tooManyStories',
  rate_limited: 'rateLimited',
  unavailable: 'offline',
  storage_full: 'serverFull',
};

function getMessageKey(error: unknown): ErrorMessageKey {
  if (error instanceof NetworkError) return 'offline';
  if (error instanceof StorageFullError) return 'deviceFull';
  return (error instanceof ApiError && MESSAGE_KEY_BY_CODE[error.code]) || 'unexpected';
}

/** Returns a function that turns any error into a sentence for the user. */
export function useDescribeError(): (error: unknown) => string {
  const t = useMessages(errorMessages);
  return useCallback(
    (error) => {
      const key = getMessageKey(error);
      if (key !== 'rateLimited' || !(error instanceof ApiError) || !error.retryAfterSec)
        return t(key);
      const delayMs = error.retryAfterSec * SECOND_MS;
      return delayMs > HOUR_MS
        ? t('retryInHours', { hourCount: Math.ceil(delayMs / HOUR_MS) })
        : t('retryInMinutes', { count: Math.ceil(delayMs / MINUTE_MS) });
    },
    [t],
  );
}
