import Row from './Row';
import Toggle from './Toggle';

export default function ToggleRow({
    title,
    label = title,
    value,
    onChange,
    disabled = false,
    ...rowProps
}) {
    const toggle = <Toggle label={label} value={value} onChange={onChange} disabled={disabled} />;
    return <Row title={title} trailing={toggle} {...rowProps} />;
}
