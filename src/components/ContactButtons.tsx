import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {
  buildCallUrl,
  buildMailUrl,
  buildWhatsAppUrl,
  type ContactMessage,
} from '../utils/contactLinks';
import type {ButtonProps} from './Button';
import {ButtonRow} from './ButtonRow';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
  /** Prefills WhatsApp and mail. It must not name the legal matter. */
  message?: ContactMessage;
}

/** One button for each way of reaching a client. Renders nothing when there is none. */
export function ContactButtons({
  phone,
  email,
  message,
}: ContactButtonsProps): ReactNode {
  const {t} = useTranslation('common', {keyPrefix: 'contact'});
  const openUrl = useOpenUrl();
  const buttons: ButtonProps[] = [];

  if (phone) {
    buttons.push(
      {
        icon: Phone,
        label: t('call'),
        onPress: () => openUrl(buildCallUrl(phone)),
      },
      {
        icon: MessageCircle,
        label: t('whatsApp'),
        onPress: () => openUrl(buildWhatsAppUrl(phone, message)),
      },
    );
  }
  if (email) {
    buttons.push({
      icon: Mail,
      label: t('mail'),
      onPress: () => openUrl(buildMailUrl(email, message)),
    });
  }
  return buttons.length > 0 && <ButtonRow buttons={buttons} />;
}
