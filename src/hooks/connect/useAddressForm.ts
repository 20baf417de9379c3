import { useRef, useState } from 'react';

import { fetchHostInfo } from '@/api/fetchHostInfo';
import { parseAddress, type AddressError } from '@/domain/parseAddress';
import type { DiscoveredComputer } from '@/services/types';

interface AddressForm {
  text: string;
  error: AddressError | 'unreachable' | null;
  isChecking: boolean;
  changeText: (text: string) => void;
  submitAddress: () => Promise<void>;
  /** Discards the result of the check in progress. */
  cancelCheck: () => void;
}

export function useAddressForm(onFound: (computer: DiscoveredComputer) => void): AddressForm {
  const [text, setText] = useState('');
  const [error, setError] = useState<AddressForm['error']>(null);
  const [isChecking, setIsChecking] = useState(false);
  const currentCheckId = useRef(0);

  function cancelCheck(): void {
    currentCheckId.current += 1;
    setIsChecking(false);
    setError(null);
  }

  function changeText(changedText: string): void {
    cancelCheck();
    setText(changedText);
  }

  async function submitAddress(): Promise<void> {
    cancelCheck();
    const result = parseAddress(text);
    if ('error' in result) return setError(result.error);

    const checkId = currentCheckId.current;
    setIsChecking(true);
    const hostInfo = await fetchHostInfo(result.address);
    if (checkId !== currentCheckId.current) return;
    setIsChecking(false);
    if (hostInfo) onFound({ ...hostInfo, addresses: [result.address] });
    else setError('unreachable');
  }

  return { text, error, isChecking, changeText, submitAddress, cancelCheck };
}
