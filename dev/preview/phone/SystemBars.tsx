import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {useEffect, useState, type ReactElement} from 'react';
import {moment} from '../../../src/utils/moment';
import {usePhoneSetting} from './phoneSettings';

const CLOCK_INTERVAL_MS = 1000;
const ICON_SIZE = 18;

function formatCurrentTime(): string {
  return moment().format('H:mm');
}

export function SystemBars(): ReactElement {
  const [time, setTime] = useState(formatCurrentTime);
  const NetworkIcon = usePhoneSetting('isOffline') ? Plane : Wifi;

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="status-bar" aria-hidden>
        {/* CSS draws the time, so that a test's text query matches only the app. */}
        <time dateTime={time} />
        <NetworkIcon size={ICON_SIZE} color="white" />
        <BatteryFull size={ICON_SIZE} color="white" />
      </div>
      <div className="home-bar" />
    </>
  );
}
