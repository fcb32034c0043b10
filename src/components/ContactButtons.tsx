import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {spacing} from '../theme';
import {
  buildCallUrl,
  buildMailUrl,
  buildWhatsAppUrl,
  type ContactMessage,
} from '../utils/contactLinks';
import {Button} from './Button';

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
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.button,
  } as const;

  if (!phone && !email) {
    return null;
  }
  return (
    <View style={styles.row}>
      {phone ? (
        <>
          <Button
            {...buttonProps}
            icon={Phone}
            label={t('call')}
            onPress={() => openUrl(buildCallUrl(phone))}
          />
          <Button
            {...buttonProps}
            icon={MessageCircle}
            label={t('whatsApp')}
            onPress={() => openUrl(buildWhatsAppUrl(phone, message))}
          />
        </>
      ) : null}
      {email ? (
        <Button
          {...buttonProps}
          icon={Mail}
          label={t('mail')}
          onPress={() => openUrl(buildMailUrl(email, message))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
