/** The first line of each `body` is the example's name. */
export const exampleNotes = {
  shopping: {
    description: 'Stay within a budget',
    body: `Shopping list
budget = $60
Oat milk $4.29
Yogurt $1.15 × 4
Coffee $12 − 25%
Frying pan $24 +tax
Coupon -$1.50
total
left = budget − total`,
  },
  splitBill: {
    description: 'Add the tip and divide',
    body: `Split bill
people = 4
Pizza $18 × 2
Salad $14
Drinks $7.50 × people
subtotal
Tip 18%
total
Each pays total ÷ people`,
  },
  budget: {
    description: 'See what is left each month',
    body: `Household budget
income = 4,200
# Fixed costs
Rent 1,450
Utilities 180
Phone 45 × 2
fixed = total
# Everyday
Groceries 130 × 4
Transport 160
everyday = total
savings = income − fixed − everyday`,
  },
  recipe: {
    description: 'Scale every ingredient at once',
    body: `Recipe
scale = 1.5
// Pound cake, for one small pan
Flour 100 g × scale
Butter 100 g × scale
Sugar 90 g × scale
Eggs 100 g × scale
total`,
  },
  estimate: {
    description: 'Hours, a discount and tax',
    body: `Estimate
rate = $80
Design rate × 12 h
Build rate × 30 h
Hosting $20 × 12 months
subtotal
10% off
Tax 10%
total`,
  },
  shifts: {
    description: 'Add up hours and pay',
    body: `Shift hours
wage = $18
Monday 9:00-17:30 − 1 h
Wednesday 13:00-18:00
Friday 4 h 30 min
Saturday 22:00-6:00
total
pay = wage × total`,
  },
};
