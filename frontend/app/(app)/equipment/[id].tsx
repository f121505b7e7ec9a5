export { EquipmentScreen as default } from '@/features/fleet/truck/equipment-screen';
