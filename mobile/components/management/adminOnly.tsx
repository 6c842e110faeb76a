import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useMembership } from '@/contexts/MemberContext';

/** Sends anyone else to Cases, also someone who loses the role while the screen is open. */
export function adminOnly(Content: ComponentType): ComponentType {
  return function AdminOnly(): ReactNode {
    return useMembership().member.role === 'admin' ? <Content /> : <Redirect href="/" />;
  };
}
