export { EquipmentScreen as default } from '@/features/fleet/equipment-screen';
