import AppText from '../../ui/AppText';

export default function PurchaseMessage({ message, isError }) {
    return Boolean(message) && <AppText kind='label' role='alert' color={isError ? 'late' : 'muted'} centered>{message}</AppText>;
}
