export const COLORS = {
    screen: '#09091A',
    card: '#13132A',
    sheet: '#0F1028',
    raised: '#1C1B3A',
    video: '#04040C',
    backdrop: 'rgba(3, 3, 10, 0.72)',
    shadow: 'rgba(0, 0, 0, 0.45)',
    tabBar: 'rgba(24, 24, 42, 0.92)',
    control: 'rgba(255, 255, 255, 0.07)',
    border: 'rgba(255, 255, 255, 0.08)',
    strongBorder: 'rgba(255, 255, 255, 0.16)',
    divider: 'rgba(255, 255, 255, 0.06)',
    text: '#EDEDF5',
    secondaryText: 'rgba(237, 237, 245, 0.64)',
    label: '#9199BA',
    onAction: '#FFFFFF',
    action: '#8947CA',
    actionText: '#C9A8F0',
    glow: '#7B2FBE',
    secure: '#26D07C',
    open: '#FF6B68',
    error: '#FF6B68',
    warning: '#FFB547',
    neutral: '#9199BA',
};

export const ACTION_GRADIENT = ['#602FBE', '#8947CA'];
export const BRAND_GRADIENT = ['#7B2FBE', '#3981B9', '#44C8CA'];
