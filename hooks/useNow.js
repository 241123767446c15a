import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../store/connection/slice';

const TICK_INTERVAL_MS = 10_000;

/** Returns the server's time in milliseconds, renewed every ten seconds. */
export function useNow() {
    const clockOffsetMs = useSelector(selectClockOffsetMs);
    const [phoneNow, setPhoneNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setPhoneNow(Date.now()), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return phoneNow + clockOffsetMs;
}
