export interface Device {
  viewport: { width: number; height: number };
  /** The safe area insets of a phone or tablet. */
  insets?: { top: number; bottom: number };
}

export const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 32, bottom: 20 } },
  largePhone: { viewport: { width: 440, height: 956 }, insets: { top: 59, bottom: 34 } },
  landscapeTablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  portraitTablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  desktop: { viewport: { width: 1440, height: 900 } },
  smallDesktop: { viewport: { width: 1024, height: 768 } },
} satisfies Record<string, Device>;
