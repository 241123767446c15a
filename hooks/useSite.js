import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectSite } from '../store/sites/slice';

/**
 * Returns the site of the current route. The site layout renders its screens only while it exists.
 * @returns {import('../services/apiSchema').components['schemas']['Site']}
 */
export function useSite() {
    const { siteId } = useLocalSearchParams();
    return useSelector((state) => selectSite(state, siteId));
}
