import { GENERATED_VEHICLES } from "../simulator/generatedVehicles";

/**
 * Each round trip goes from home to `destination` and back. It occurs with
 * `probability` on each of its `weekdays`, where 0 is Sunday.
 */
export const SAMPLE_CARS = [
  {
    vin: GENERATED_VEHICLES.gen3.vin,
    family: "gen3",
    nickname: "Blue Prius",
    monthCount: 14,
    seed: 1,
    roundTrips: [
      {
        destination: "Office",
        weekdays: [2, 3, 4],
        probability: 0.92,
        departureHour: 7.7,
        returnHour: 17.1,
      },
      {
        destination: "Market",
        weekdays: [6],
        probability: 0.5,
        departureHour: 15,
        returnHour: 16.3,
      },
    ],
  },
  {
    vin: "2T3RWRFV8MW000908",
    family: "tnga",
    nickname: "Family RAV4",
    monthCount: 13,
    seed: 2,
    roundTrips: [
      {
        destination: "Soccer field",
        weekdays: [6],
        probability: 0.7,
        departureHour: 8.8,
        returnHour: 11.2,
      },
      {
        destination: "Silver Lake",
        weekdays: [0],
        probability: 0.35,
        departureHour: 10,
        returnHour: 15.5,
      },
    ],
  },
];
