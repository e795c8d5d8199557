const SanctionsScreen = () => null;

export default SanctionsScreen;
