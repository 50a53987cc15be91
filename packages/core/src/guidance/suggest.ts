import type { Sector } from '../contract/accounts';

/** What nearly every organization has, as in Thailand's Green Office workbook. */
const EVERYONE = ['electricity', 'refrigerant_r32', 'septic_tank', 'electricity_upstream', 'waste_landfill'];

const DESK_WORK = ['water_mwa', 'paper_office', 'travel_car_petrol', 'metro'];
const PLANT = ['diesel_b7_road', 'diesel_b7_offroad', 'water_industrial_estate', 'travel_motorcycle'];

/** `always` fits any size, `medium` joins at 50 people and `large` at 200. Scope 3 follows TGO's sector guidance. */
const BY_SECTOR: Record<Sector, { always: string[]; medium: string[]; large: string[] }> = {
  office: {
    always: [...DESK_WORK, 'gasohol_e10_road'],
    medium: ['diesel_b7_road', 'flight_domestic', 'spend_computers'],
    large: ['flight_intl_economy', 'spend_cleaning', 'spend_security'],
  },
  it: {
    always: [...DESK_WORK, 'spend_cloud', 'spend_software', 'spend_computers', 'homeworking'],
    medium: ['spend_telecom', 'flight_intl_economy'],
    large: ['extinguisher_hfc227ea', 'spend_advertising'],
  },
  finance: {
    always: [...DESK_WORK, 'gasohol_e10_road', 'investments_reported'],
    medium: ['spend_software', 'spend_computers', 'flight_domestic'],
    large: ['extinguisher_hfc227ea', 'spend_advertising', 'flight_intl_economy'],
  },
  retail: {
    always: ['diesel_b7_road', 'refrigerant_r134a', 'water_mwa', 'cardboard_kraft', 'spend_courier'],
    medium: ['refrigerant_r404a', 'freight_6wheel', 'travel_motorcycle', 'end_of_life_landfill'],
    large: ['lpg_offroad', 'delivery_downstream', 'spend_warehousing'],
  },
  property: {
    always: ['diesel_b7_stationary', 'water_mwa', 'tenant_electricity', 'spend_cleaning', 'spend_security'],
    medium: ['refrigerant_r134a', 'spend_maintenance', 'spend_construction'],
    large: ['wastewater_municipal', 'use_sold_electricity'],
  },
  food_manufacturing: {
    always: [...PLANT, 'lpg_stationary_kg', 'refrigerant_r404a', 'food_drink', 'cardboard_kraft'],
    medium: ['fuel_oil_c', 'wastewater_anaerobic', 'freight_6wheel', 'plastic_pp'],
    large: ['freight_10wheel', 'delivery_downstream', 'end_of_life_landfill'],
  },
  manufacturing: {
    always: [...PLANT, 'lpg_offroad', 'cardboard_kraft', 'freight_6wheel'],
    medium: ['refrigerant_r134a', 'lpg_stationary_kg', 'spend_machinery', 'waste_recycling'],
    large: ['natural_gas_mmbtu_hhv', 'freight_sea', 'travel_van_diesel'],
  },
  construction: {
    always: ['diesel_b7_road', 'diesel_b7_offroad', 'acetylene', 'concrete', 'steel_hot_rolled'],
    medium: ['diesel_b7_stationary', 'freight_10wheel', 'spend_machinery'],
    large: ['spend_vehicles', 'hotel_thailand'],
  },
  agriculture: {
    always: [
      'diesel_b7_road',
      'diesel_b7_offroad',
      'gasohol_e10_offroad',
      'fertiliser_nitrogen',
      'fertiliser_urea_co2',
    ],
    medium: ['diesel_b7_stationary', 'freight_6wheel', 'water_pwa'],
    large: ['spend_machinery', 'processing_sold_electricity'],
  },
  logistics: {
    always: ['diesel_b7_road', 'gasohol_e10_road', 'freight_6wheel', 'spend_maintenance'],
    medium: ['lpg_offroad', 'diesel_b7_offroad', 'freight_18wheel', 'spend_vehicles'],
    large: ['cng_road', 'refrigerant_r404a', 'spend_warehousing'],
  },
  hospitality: {
    always: ['lpg_stationary_kg', 'refrigerant_r134a', 'gasohol_e10_road', 'water_pwa', 'food_drink'],
    medium: ['diesel_b7_road', 'refrigerant_r404a', 'spend_cleaning', 'travel_motorcycle'],
    large: ['wastewater_municipal', 'spend_maintenance'],
  },
  healthcare: {
    always: ['water_mwa', 'paper_office', 'waste_incineration', 'travel_car_petrol'],
    medium: ['diesel_b7_stationary', 'diesel_b7_road', 'spend_cleaning'],
    large: ['refrigerant_r134a', 'lpg_stationary_kg', 'food_drink'],
  },
  education: {
    always: ['diesel_b7_road', 'lpg_stationary_kg', 'water_pwa', 'paper_office', 'travel_motorcycle'],
    medium: ['gasohol_e10_offroad', 'food_drink', 'spend_computers'],
    large: ['refrigerant_r410a', 'flight_domestic'],
  },
  government: {
    always: ['diesel_b7_road', 'gasohol_e10_road', 'water_pwa', 'paper_office', 'travel_motorcycle'],
    medium: ['diesel_b7_offroad', 'gasohol_e10_offroad', 'travel_car_petrol'],
    large: ['flight_domestic', 'spend_construction'],
  },
  other: {
    always: ['diesel_b7_road', 'water_mwa', 'paper_office', 'travel_motorcycle'],
    medium: ['gasohol_e10_road', 'travel_car_petrol'],
    large: ['flight_domestic', 'spend_computers'],
  },
};

/** The sources that such an organization most likely has, in all three scopes. */
export const suggestFactorIds = (sector: Sector, employeeCount: number): string[] => {
  const { always, medium, large } = BY_SECTOR[sector];
  return [
    ...new Set([
      ...EVERYONE,
      ...always,
      ...(employeeCount >= 50 ? [...medium, 'extinguisher_co2'] : []),
      // A building for this many people usually has a standby generator or a diesel fire pump.
      ...(employeeCount >= 200 ? [...large, 'diesel_b7_stationary'] : []),
    ]),
  ];
};
