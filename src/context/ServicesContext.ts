import {createContext, useContext} from 'react';

import type {DeviceServices} from '../services/device/DeviceServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export const useServices = (): DeviceServices => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
};
