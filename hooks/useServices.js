import { useContext } from 'react';
import { ServicesContext } from '../services/servicesContext';

export function useServices() {
    return useContext(ServicesContext);
}
